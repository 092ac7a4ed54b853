import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  OfflineBanner,
  QueryState,
  QuickAction,
  Screen,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { useReceiptOnRedemption } from '../../features/Activity/useReceiptOnRedemption';
import { FILL_LIMITS } from '../../features/PassCodes/shortCodeFormat';
import { useCodeKind } from '../../features/PassCodes/useOwnerCodes';
import { passCodeShown } from '../../features/Passes/passesSlice';
import { useMaximumBrightness } from '../../features/Passes/useMaximumBrightness';
import { usePass } from '../../features/Passes/usePass';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { toDecilitres } from '../../utils/litres';
import { FillLimitSheet } from './FillLimitSheet';
import { InactivePass } from './InactivePass';
import { MergeOffer } from './MergeOffer';
import { PassSwitcher } from './PassSwitcher';
import { PassTicket, TICKET_HEIGHT } from './PassTicket';

// The largest share of the window's height that still leaves the short code in view.
const QR_HEIGHT_RATIO = 0.45;
// A larger code would push the actions off a regular phone.
const MAX_QR_SIZE = 290;

/** The limit and the scan, which only a live code supports. */
function LiveCodeActions({ pass, limit, onLimitChange }) {
  const { t } = useTranslation('passCodes');
  const navigation = useNavigation();
  const [isChoosingLimit, setIsChoosingLimit] = useState(false);
  const remainingDecilitres = toDecilitres(pass.remainingLitres);

  function selectLimit(value) {
    setIsChoosingLimit(false);
    onLimitChange(value);
  }

  return (
    <>
      {remainingDecilitres > FILL_LIMITS[0] && (
        <QuickAction
          icon="speedometer-outline"
          label={t('limit.action')}
          onPress={() => setIsChoosingLimit(true)}
        />
      )}
      <QuickAction
        icon="scan-outline"
        label={t('scan.action')}
        onPress={() => navigation.navigate('PumpScan', { passId: pass.id, limit })}
      />
      <FillLimitSheet
        limit={limit}
        remainingDecilitres={remainingDecilitres}
        isVisible={isChoosingLimit}
        onChange={selectLimit}
        onClose={() => setIsChoosingLimit(false)}
      />
    </>
  );
}

function ActiveCode({ pass, switchAction, onMerged }) {
  const { t } = useTranslation('passes');
  const dispatch = useDispatch();
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const [limit, setLimit] = useState(null);
  const codeKind = useCodeKind(pass);
  const mergeOffer = <MergeOffer passId={pass.id} onMerged={onMerged} />;
  useMaximumBrightness();

  useEffect(() => {
    dispatch(passCodeShown(pass.id));
  }, [dispatch, pass.id]);

  return (
    <>
      {!isShortScreen && mergeOffer}
      <PassTicket
        pass={pass}
        limit={limit}
        maxQrSize={Math.min(Math.round(height * QR_HEIGHT_RATIO), MAX_QR_SIZE)}
        isCompact={isShortScreen}
      />
      {/* Above the ticket, the offer would push the codes off a short screen. */}
      {isShortScreen && mergeOffer}
      {codeKind !== null && (
        <Text color="textSecondary" className="px-4 text-center">
          {t('code.instructions')}
        </Text>
      )}
      <OfflineBanner message={t('passCodes:offlineBalance')} />
      <View className="mt-auto flex-row">
        {codeKind === 'live' && (
          <LiveCodeActions pass={pass} limit={limit} onLimitChange={setLimit} />
        )}
        {switchAction && <QuickAction {...switchAction} />}
      </View>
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
  // On a short screen the code fills the body, so the switch moves to the header.
  const isShortScreen = useIsShortScreen();
  const isSwitchInHeader = isShortScreen || pass?.status !== 'active';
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
      overline={pass?.label}
      action={isSwitchInHeader && switchAction}
      title={pass ? t('code.title', { grade: t(`grades.${pass.grade}`) }) : t('actions.fillUp')}
    >
      <QueryState query={passQuery} skeleton={<Skeleton height={TICKET_HEIGHT} />}>
        {() =>
          pass.status === 'active' ? (
            <ActiveCode
              key={pass.id}
              pass={pass}
              switchAction={!isSwitchInHeader && switchAction}
              onMerged={selectPass}
            />
          ) : (
            <>
              <OfflineBanner />
              <InactivePass pass={pass} />
            </>
          )
        }
      </QueryState>
      <StaleDataBanner query={passQuery} />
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
