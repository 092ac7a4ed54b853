import { View } from 'react-native';

import { Card, IconCircle, Text } from '../../components';

/** A vertical timeline of `steps`, each `{title, caption, isDone}`. */
export function ProgressSteps({ steps }) {
  return (
    <Card>
      {steps.map(({ title, caption, isDone }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={title} className="flex-row gap-3">
            <View className="items-center">
              <IconCircle
                name={isDone ? 'checkmark' : 'ellipsis-horizontal'}
                tone={isDone ? 'accent' : 'neutral'}
                size={32}
              />
              {!isLast && <View className="my-1 min-h-3 w-0.5 flex-1 rounded-full bg-divider" />}
            </View>
            <View className={`flex-1 pt-1 ${isLast ? '' : 'pb-4'}`}>
              <Text variant="bodyBold" color={isDone ? 'text' : 'textSecondary'}>
                {title}
              </Text>
              {Boolean(caption) && (
                <Text variant="secondary" color="textSecondary">
                  {caption}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
