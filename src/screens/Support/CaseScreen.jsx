import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  IconCircle,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { CASE_APPEARANCES } from '../../features/Support/cases';
import { useGetCaseQuery } from '../../services/Support/supportApi';
import { formatDateTime } from '../../utils/dates';

function StatusHeading({ status }) {
  const { t } = useTranslation('support');
  const { icon, tone } = CASE_APPEARANCES[status];

  return (
    <View className="items-center gap-1 py-2">
      <IconCircle name={icon} tone={tone === 'neutral' ? 'accent' : tone} size={64} />
      <Text role="heading" variant="heading" className="pt-1 text-center">
        {t(`case.statuses.${status}`)}
      </Text>
      {status !== 'answered' && (
        <Text color="textSecondary" className="text-center">
          {t('case.pending')}
        </Text>
      )}
    </View>
  );
}

function Message({ title, time, text }) {
  return (
    <Card className="gap-2">
      <View>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {formatDateTime(time)}
        </Text>
      </View>
      <Text selectable>{text}</Text>
    </Card>
  );
}

function CaseDetails({ supportCase }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { status, topic, description, createdAt, answer, answeredAt, activityId } = supportCase;

  return (
    <>
      <StatusHeading status={status} />
      {answeredAt && <Message title={t('case.answer')} time={answeredAt} text={answer} />}
      <Message title={t(`topics.${topic}`)} time={createdAt} text={description} />
      <ListCard>
        <ListRow
          icon="receipt-outline"
          title={t(activityId ? 'case.receipt' : 'case.reference')}
          subtitle={supportCase.reference}
          control={activityId && 'chevron'}
          onPress={activityId && (() => navigation.navigate('Receipt', { activityId }))}
        />
      </ListCard>
    </>
  );
}

export function CaseScreen({ route }) {
  const { t } = useTranslation('support');
  const query = useGetCaseQuery(route.params.caseId);

  return (
    <Screen title={t('case.title')} onRefresh={query.refetch}>
      {query.data && <OfflineBanner />}
      <StaleDataBanner query={query} />
      <QueryState query={query} skeleton={<Skeleton count={3} height={120} />}>
        {(supportCase) => <CaseDetails supportCase={supportCase} />}
      </QueryState>
    </Screen>
  );
}
