import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Text } from '../../components';
import { tones } from '../../constants/theme';
import { describeSaving } from '../../features/Activity/savingText';
import { selectIsBalanceHidden } from '../../features/Preferences/preferencesSlice';
import { useTheme } from '../../features/Theme/ThemeScope';
import { toCents } from '../../utils/money';

/** The running total, which opens Savings. It renders from the first fill. */
export function SavingsShortcut({ savings }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isHidden = useSelector(selectIsBalanceHidden);

  if (!savings?.fillCount) {
    return null;
  }
  const { icon, tone, title } = describeSaving(toCents(savings.saved), 'total', t);
  const { foreground, background } = tones[tone];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Savings')}
      className="active:opacity-60"
    >
      <View
        className="min-h-12 flex-row items-center gap-2.5 rounded-field px-3.5 py-2"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon name={icon} size={20} color={foreground} />
        <Text variant="secondaryBold" color={foreground} className="flex-1">
          {isHidden ? t('savings.title') : title}
        </Text>
        <Icon name="chevron-forward" size={18} color={foreground} />
      </View>
    </Pressable>
  );
}
