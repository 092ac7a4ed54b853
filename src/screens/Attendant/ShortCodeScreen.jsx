import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, OfflineBanner, Screen } from '../../components';
import { startTypedFill } from '../../features/Attendant/activeFill';
import { CodeField } from './CodeField';
import { useCodeForm } from './useCodeForm';

export function ShortCodeScreen({ navigation }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();

  const { fieldProps, buttonProps } = useCodeForm({
    invalidMessage: t('typeCode.invalid'),
    submitCode: (code) => dispatch(startTypedFill(code, () => !navigation.isFocused())),
  });

  return (
    <Screen
      frame="plain"
      title={t('typeCode.title')}
      footer={
        <>
          <Button
            label={t(buttonProps.isLoading ? 'scanner.checking' : 'typeCode.submit')}
            requiresConnection
            {...buttonProps}
          />
          {buttonProps.isLoading && (
            <Button label={t('actions.cancel')} variant="secondary" onPress={navigation.goBack} />
          )}
        </>
      }
    >
      <OfflineBanner message={t('typeCode.offline')} />
      <CodeField label={t('typeCode.label')} hint={t('typeCode.hint')} autoFocus {...fieldProps} />
    </Screen>
  );
}
