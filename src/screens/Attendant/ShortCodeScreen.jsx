import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, OfflineBanner, Screen } from '../../components';
import { lookUpPass } from '../../features/Attendant/lookUpPass';
import { CodeField } from './CodeField';
import { useCodeForm } from './useCodeForm';

export function ShortCodeScreen({ navigation }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();

  async function openPass(code) {
    const { pass, error } = await dispatch(lookUpPass(code));
    if (pass && navigation.isFocused()) {
      navigation.replace('RecordRedemption', { pass });
    }
    return { error };
  }

  const { fieldProps, buttonProps } = useCodeForm({
    invalidMessage: t('typeCode.invalid'),
    submitCode: openPass,
  });

  return (
    <Screen
      frame="dark"
      title={t('typeCode.title')}
      footer={<Button label={t('typeCode.submit')} requiresConnection {...buttonProps} />}
    >
      <OfflineBanner message={t('typeCode.offline')} />
      <CodeField label={t('typeCode.label')} hint={t('typeCode.hint')} autoFocus {...fieldProps} />
    </Screen>
  );
}
