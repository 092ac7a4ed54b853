import { useSendBatchMutation } from '../../services/Fleets/fleetsApi';
import { useSendFuelMutation } from '../../services/Transfers/transfersApi';
import { BATCH_KINDS_BY_METHOD } from '../Fleets/delivery';
import { useShareTransfer } from './useShareTransfer';

/**
 * `sendFuel({pass, litres, recipient})` gives a `batch` of one for a saved recipient, and a
 * `transfer` for any other number. Without a number it also opens the share sheet with the link.
 */
export function useSendFuel() {
  const shareTransfer = useShareTransfer();
  const [createTransfer, transferResult] = useSendFuelMutation();
  const [createBatch, batchResult] = useSendBatchMutation();

  async function sendFuel({ pass, litres, recipient: { id, phone, deliveryMethod, language } }) {
    if (id) {
      await createBatch({
        kind: BATCH_KINDS_BY_METHOD[deliveryMethod],
        grade: pass.grade,
        sourcePassId: pass.id,
        rows: [{ recipientId: id, litres }],
      });
      return;
    }
    const { data } = await createTransfer({ passId: pass.id, litres, toPhone: phone, language });
    if (data?.channel === 'link') {
      await shareTransfer(data);
    }
  }

  return {
    sendFuel,
    transfer: transferResult.data,
    batch: batchResult.data,
    error: transferResult.error ?? batchResult.error,
    isLoading: transferResult.isLoading || batchResult.isLoading,
    reset() {
      transferResult.reset();
      batchResult.reset();
    },
  };
}
