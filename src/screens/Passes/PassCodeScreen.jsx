import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, QueryState, Screen, Skeleton, Text } from '../../components';
import { useReceiptOnRedemption } from '../../features/Activity/useReceiptOnRedemption';
import { passCodeShown } from '../../features/Passes/passesSlice';
import { useMaximumBrightness } from '../../features/Passes/useMaximumBrightness';
import { usePass } from '../../features/Passes/usePass';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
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
  const { data: usablePasses = [] } = useUsablePasses();
  const [isSwitching, setIsSwitching] = useState(false);
  // On a short screen the code fills the body, so this action moves to the header.
  const isShortScreen = useIsShortScreen();
  const switchAction = usablePasses.some(({ id }) => id !== passId) && {
    icon: 'swap-horizontal',
    label: t('code.switchPass'),
    onPress: () => setIsSwitching(true),
  };
  useReceiptOnRedemption(pass);

  function selectPass({ id }) {
    setIsSwitching(false);
    navigation.setParams({ passId: id });
  }

  return (
    <Screen
      frame="dark"
      back="close"
      action={isShortScreen && switchAction}
      title={pass ? t('code.title', { grade: t(`grades.${pass.grade}`) }) : t('actions.fillUp')}
    >
      <QueryState query={passQuery} skeleton={<Skeleton height={TICKET_HEIGHT} />}>
        {() =>
          pass.status === 'active' ? <ActiveCode pass={pass} /> : <InactivePass pass={pass} />
        }
      </QueryState>
      {!isShortScreen && switchAction && (
        <Button variant="muted" className="mt-auto" {...switchAction} />
      )}
      <PassSwitcher
        passes={usablePasses}
        passId={passId}
        isVisible={isSwitching}
        onSelect={selectPass}
        onClose={() => setIsSwitching(false)}
      />
    </Screen>
  );
}
