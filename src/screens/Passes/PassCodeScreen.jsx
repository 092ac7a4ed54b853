import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { QueryState, Screen, Skeleton, Text } from '../../components';
import { useReceiptOnRedemption } from '../../features/Activity/useReceiptOnRedemption';
import { passCodeShown } from '../../features/Passes/passesSlice';
import { useMaximumBrightness } from '../../features/Passes/useMaximumBrightness';
import { usePass } from '../../features/Passes/usePass';
import { InactivePass } from './InactivePass';
import { PassSwitcher } from './PassSwitcher';
import { PassTicket, TICKET_HEIGHT } from './PassTicket';

// The largest share of the window's height that still leaves the short code in view.
const QR_HEIGHT_RATIO = 0.45;

function ActiveCode({ pass }) {
  const { t } = useTranslation('passes');
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  useMaximumBrightness();

  useEffect(() => {
    dispatch(passCodeShown(pass.id));
  }, [dispatch, pass.id]);

  return (
    <>
      <PassTicket pass={pass} maxQrSize={Math.round(height * QR_HEIGHT_RATIO)} />
      <Text color="textSecondary" className="px-4 text-center">
        {t('code.instructions')}
      </Text>
    </>
  );
}

export function PassCodeScreen({ navigation, route }) {
  const { passId } = route.params;
  const { t } = useTranslation('passes');
  const passQuery = usePass(passId);
  const pass = passQuery.data;
  useReceiptOnRedemption(pass);

  return (
    <Screen
      frame="dark"
      back="close"
      title={pass ? t('code.title', { grade: t(`grades.${pass.grade}`) }) : t('actions.fillUp')}
    >
      <QueryState query={passQuery} skeleton={<Skeleton height={TICKET_HEIGHT} />}>
        {() =>
          pass.status === 'active' ? <ActiveCode pass={pass} /> : <InactivePass pass={pass} />
        }
      </QueryState>
      <View className="mt-auto">
        <PassSwitcher
          passId={passId}
          onSelect={(selectedId) => navigation.setParams({ passId: selectedId })}
        />
      </View>
    </Screen>
  );
}
