import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

const SELECTION_CONTROLS = ['radio', 'checkbox', 'switch'];
const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-3';

function RowText({ title, subtitle, color = 'text', className }) {
  return (
    <View className={className}>
      <Text variant="bodyBold" color={color}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/**
 * `control` is 'chevron', 'radio', 'checkbox' or 'switch'; the whole row is its target.
 * `leading` replaces the icon circle, and `trailing` is any element at the right.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'accent',
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  control,
  isChecked = false,
  disabled = false,
  onPress,
  ...props
}) {
  const isSelectable = SELECTION_CONTROLS.includes(control);
  const enabledTitleColor = tone === 'danger' ? 'danger' : 'text';
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={disabled ? 'neutral' : tone} /> : leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <RowText
          title={title}
          subtitle={subtitle}
          color={disabled ? 'textSecondary' : enabledTitleColor}
          className="shrink grow basis-[52%]"
        />
        {Boolean(value) && (
          <RowText
            title={value}
            subtitle={valueCaption}
            color={valueColor}
            className="ml-auto max-w-full items-end"
          />
        )}
        {trailing}
      </View>
      {control === 'chevron' && <Icon name="chevron-forward" size={20} color="textSecondary" />}
      {isSelectable && (
        <View className={disabled ? 'opacity-40' : 'opacity-100'}>
          <SelectionMark type={control} isChecked={isChecked} />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View className={ROW_CLASS} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelectable ? control : 'button'}
      aria-checked={isSelectable ? isChecked : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}
      {...props}
    >
      {content}
    </Pressable>
  );
}
