import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, PhoneField } from '../../components';
import { useRequestSignInCode } from '../../features/Auth/codeRequests';
import { needsSupport } from '../../features/Auth/refusals';
import { usePhoneForm } from '../../features/Auth/usePhoneForm';
import { SupportLink } from '../Profile/SupportContacts';

export function PhoneSignInForm() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { fieldProps, error, sendCode, isSending } = usePhoneForm({
    requestCode: useRequestSignInCode(),
    onSent: (sentCode) => navigation.navigate('VerifyCode', sentCode),
  });

  return (
    <View className="gap-3">
      <PhoneField isLabelHidden isAlwaysLight {...fieldProps} />
      {needsSupport(error) && <SupportLink className="-my-2" />}
      <Button label={t('welcome.sendCode')} isLoading={isSending} onPress={sendCode} />
    </View>
  );
}
