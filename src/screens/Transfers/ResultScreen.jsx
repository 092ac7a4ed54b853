import { useTranslation } from 'react-i18next';

import { Button, Screen, SuccessHeader } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';

/** A success screen. `card` overlaps the header, and `action` is a Button's props, above Done. */
export function ResultScreen({ title, message, card, action, children }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <Screen
      footer={
        <>
          {action && <Button {...action} />}
          <Button
            label={t('actions.done')}
            variant={action ? 'secondary' : 'primary'}
            onPress={() => openTab('Passes')}
          />
        </>
      }
    >
      <SuccessHeader title={title} message={message}>
        {card}
      </SuccessHeader>
      {children}
    </Screen>
  );
}
