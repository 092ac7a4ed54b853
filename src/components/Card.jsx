import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { shadows } from '../constants/theme';

export function Card({ isPadded = true, className = '', ...props }) {
  return (
    <View
      className={`rounded-card bg-surface ${isPadded ? 'p-4' : ''} ${className}`}
      style={shadows.card}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-divider" />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children, className = '', ...props }) {
  return (
    <Card isPadded={false} className={`px-4 ${className}`} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
