import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, Card } from '../../components';
import { selectLastShownPassId } from '../../features/Passes/passesSlice';
import { choosePassToShow } from '../../features/Passes/passStatus';
import { selectIsBalanceHidden } from '../../features/Preferences/preferencesSlice';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { GradeBalances } from './GradeBalances';

/** The litres of each grade above the main action: Fill up, or Buy if others hold all of them. */
export function FuelCard({ passes, ...balanceProps }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useServerTime();
  const isHidden = useSelector(selectIsBalanceHidden);
  const lastShownPassId = useSelector(selectLastShownPassId);
  const pass = choosePassToShow(passes, { lastShownPassId, now });

  return (
    <Card className="gap-3">
      <GradeBalances {...balanceProps} isHidden={isHidden} />
      {pass ? (
        <Button
          label={t('actions.fillUp')}
          icon="qr-code-outline"
          variant="emphasis"
          onPress={() => navigation.navigate('PassCode', { passId: pass.id })}
        />
      ) : (
        <Button
          label={t('actions.buyFuel')}
          variant="emphasis"
          requiresConnection
          onPress={() => openTab('Buy')}
        />
      )}
    </Card>
  );
}
