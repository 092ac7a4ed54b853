import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardGuard } from '../../components';
import {
  buildPlanBody,
  chooseKindAndGrade,
  EMPTY_DRAFT,
  listGradeBalances,
} from '../../features/Fleets/batchDraft';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetRecipientsQuery, useSendBatchMutation } from '../../services/Fleets/fleetsApi';
import { BatchResult } from './BatchResult';
import { BatchReviewStep } from './BatchReviewStep';
import { CannotSendScreen } from './CannotSendScreen';
import { LitresStep } from './LitresStep';
import { SelectionStep } from './SelectionStep';

/** `route.params.draft` fills every step in. Going back keeps what was chosen and typed. */
export function BulkSendScreen({ route }) {
  const recipientsQuery = useGetRecipientsQuery();
  const passesQuery = useUsablePasses();
  const { data: user } = useGetMeQuery();
  const [sendBatch, { data: batch, error, isLoading, reset }] = useSendBatchMutation();
  const isUnanswered = useHasUnansweredAction() && isLoading;
  const initialDraft = route.params?.draft ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState(initialDraft);
  const [recipients, setRecipients] = useState(null);
  // A copy, so that a refetch never changes what the owner is confirming.
  const [order, setOrder] = useState(null);
  const balances = listGradeBalances(passesQuery.data ?? []);
  const debt = user?.debts[0];
  const updateDraft = (changes) => setDraft({ ...draft, ...changes });

  usePreventRemove(Boolean(recipients) && !batch && !isUnanswered, () => {
    if (!order) {
      setRecipients(null);
    } else if (!isLoading) {
      reset();
      setOrder(null);
    }
  });

  function removeRow({ recipient }) {
    const isOther = ({ id }) => id !== recipient.id;
    const otherRecipients = recipients.filter(isOther);
    reset();
    updateDraft({ recipientIds: otherRecipients.map(({ id }) => id) });
    setRecipients(otherRecipients);
    setOrder({ ...order, rows: order.rows.filter((row) => isOther(row.recipient)) });
  }

  if (batch) {
    return <BatchResult batch={batch} />;
  }
  if (order) {
    return (
      <BatchReviewStep
        order={order}
        balances={balances}
        error={error}
        isSending={isLoading}
        onConfirm={() => sendBatch({ kind: order.kind, ...buildPlanBody(order) })}
        onRemoveRow={removeRow}
      />
    );
  }
  if (recipients) {
    return (
      <LitresStep
        draft={{ ...draft, ...chooseKindAndGrade(draft, recipients, balances) }}
        recipients={recipients}
        balances={balances}
        onChange={updateDraft}
        onContinue={setOrder}
      />
    );
  }
  if (debt || balances.length === 0) {
    return <CannotSendScreen passesQuery={passesQuery} debt={debt} />;
  }
  return (
    <>
      <SelectionStep
        query={recipientsQuery}
        selectedIds={draft.recipientIds}
        onChange={(recipientIds) => updateDraft({ recipientIds })}
        onContinue={setRecipients}
      />
      <DiscardGuard hasInput={draft !== initialDraft && draft.recipientIds.length > 0} />
    </>
  );
}
