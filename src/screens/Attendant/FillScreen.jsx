import { usePreventRemove } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { closeFill } from '../../features/Attendant/activeFill';
import { selectActiveFill } from '../../features/Attendant/activeFillSlice';
import { selectRecord } from '../../features/Attendant/redemptionLogSlice';
import { FillForm } from './FillForm';
import { RedemptionResult } from './RedemptionResult';
import { Refusal } from './RefusalScreen';

/** The result or the refusal. The system's Back closes it, and not all of Attendant mode. */
function FillOutcome({ record, refusal }) {
  const dispatch = useDispatch();
  const returnToScanner = () => dispatch(closeFill());
  usePreventRemove(true, returnToScanner);

  return record ? (
    <RedemptionResult record={record} onDone={returnToScanner} />
  ) : (
    <Refusal error={refusal} onDone={returnToScanner} />
  );
}

export function FillScreen() {
  const fill = useSelector(selectActiveFill);
  const record = useSelector((state) => selectRecord(state, fill?.id));

  if (!fill) {
    return null;
  }
  return record || fill.status === 'refused' ? (
    <FillOutcome record={record} refusal={fill.refusal} />
  ) : (
    <FillForm fill={fill} />
  );
}
