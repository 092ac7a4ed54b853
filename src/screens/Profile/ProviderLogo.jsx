import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../components';
import { PROVIDER_BRANDS } from '../../constants/providerBrands';

function LogoMark({ brand: { icon, logoPaths, foreground } }) {
  if (icon) {
    return <Icon name={icon} size={26} style={{ color: foreground }} />;
  }
  return (
    <Svg width={22} height={22} viewBox="0 0 48 48">
      {Object.entries(logoPaths).map(([fill, path]) => (
        <Path key={fill} fill={fill} d={path} />
      ))}
    </Svg>
  );
}

/** A provider's logo on its own background. `className` gives it a size. */
export function ProviderLogo({ provider, isLoading, className }) {
  const brand = PROVIDER_BRANDS[provider];

  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className}`}
      style={{ backgroundColor: brand.background }}
    >
      {isLoading ? <ActivityIndicator color={brand.foreground} /> : <LogoMark brand={brand} />}
    </View>
  );
}
