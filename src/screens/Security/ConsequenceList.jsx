import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';

/** One row for each `{name: icon}` of `icons`, with the texts `<keyPrefix>.<name>.title` and `.hint`. */
export function ConsequenceList({ keyPrefix, icons }) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {Object.entries(icons).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          tone="neutral"
          title={t(`${keyPrefix}.${name}.title`)}
          subtitle={t(`${keyPrefix}.${name}.hint`)}
        />
      ))}
    </ListCard>
  );
}
