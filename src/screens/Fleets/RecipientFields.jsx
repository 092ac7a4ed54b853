import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ChipGroup,
  ErrorBanner,
  FieldError,
  ListCard,
  ListRow,
  LitresField,
  PhoneField,
  Text,
  TextField,
} from '../../components';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { DELIVERY_ICONS } from '../../features/Fleets/delivery';
import { MAX_PLATE_LENGTH } from '../../features/Fleets/recipientForm';
import { MAX_NAME_LENGTH } from '../../utils/names';

// Each component here takes `form`, a result of `useRecipientForm`.

function FieldGroup({ label, children }) {
  return (
    <View className="gap-1.5">
      <Text variant="secondaryBold" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function NameField({ form, ...props }) {
  const { t } = useTranslation('fleets');

  return (
    <TextField
      label={t('recipient.name')}
      error={form.getFieldError('name')}
      value={form.values.name}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      onChangeText={(name) => form.changeValues({ name })}
      {...props}
    />
  );
}

export function DeliveryMethodField({ form }) {
  const { t } = useTranslation('fleets');
  const error = form.getFieldError('deliveryMethod');

  return (
    <FieldGroup label={t('delivery.question')}>
      <ListCard
        role="radiogroup"
        aria-label={t('delivery.question')}
        className="border border-border"
      >
        {Object.entries(DELIVERY_ICONS).map(([method, icon]) => (
          <ListRow
            key={method}
            icon={icon}
            title={t(`delivery.${method}.title`)}
            subtitle={t(`delivery.${method}.hint`)}
            control="radio"
            isChecked={form.values.deliveryMethod === method}
            onPress={() => form.changeValues({ deliveryMethod: method })}
          />
        ))}
      </ListCard>
      {error && <FieldError message={error} />}
    </FieldGroup>
  );
}

export function LanguageField({ form }) {
  const { t } = useTranslation('fleets');

  return (
    <FieldGroup label={t('delivery.language')}>
      <ChipGroup
        label={t('delivery.language')}
        options={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))}
        value={form.values.language}
        onChange={(language) => form.changeValues({ language })}
      />
    </FieldGroup>
  );
}

export function PersonFields({ form }) {
  return (
    <>
      <NameField form={form} />
      <PhoneField
        error={form.getFieldError('phone')}
        value={form.values.phone}
        autoComplete="off"
        onChange={(phone) => form.changeValues({ phone })}
      />
      <DeliveryMethodField form={form} />
      <LanguageField form={form} />
    </>
  );
}

function SwitchRow({ form, name, icon }) {
  const { t } = useTranslation('fleets');

  return (
    <ListCard>
      <ListRow
        icon={icon}
        title={t(`recipient.${name}`)}
        subtitle={t(`recipient.${name}Hint`)}
        control="switch"
        isChecked={form.values[name]}
        onPress={() => form.changeValues({ [name]: !form.values[name] })}
      />
    </ListCard>
  );
}

function LimitField({ form, name }) {
  const { t } = useTranslation('fleets');

  return (
    <LitresField
      label={t(`recipient.${name}`)}
      placeholder={t('recipient.noLimit')}
      error={form.getFieldError(name)}
      value={form.values[name]}
      onChangeText={(text) => form.changeValues({ [name]: text })}
    />
  );
}

export function DriverFields({ form }) {
  const { t } = useTranslation('fleets');

  return (
    <>
      <SwitchRow form={form} name="isDriver" icon="car-outline" />
      {form.values.isDriver && (
        <>
          <TextField
            label={t('recipient.plate')}
            hint={t('recipient.plateHint')}
            error={form.getFieldError('plate')}
            value={form.values.plate}
            maxLength={MAX_PLATE_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            onChangeText={(plate) => form.changeValues({ plate })}
          />
          <LimitField form={form} name="fillLimitLitres" />
          <LimitField form={form} name="dailyLimitLitres" />
          <Text variant="secondary" color="textSecondary">
            {t('recipient.limitsHint')}
          </Text>
          <SwitchRow form={form} name="requiresOdometer" icon="speedometer-outline" />
        </>
      )}
    </>
  );
}

/** Goes above the submit button, because a field's error can be scrolled out of view. */
export function FormError({ form }) {
  const { t } = useTranslation('fleets');

  return form.hasFieldError ? (
    <FieldError message={t('recipient.checkFields')} />
  ) : (
    <ErrorBanner error={form.error} />
  );
}
