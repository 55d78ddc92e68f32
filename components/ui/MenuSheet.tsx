import type { ReactNode } from 'react';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  items: SettingsRowProps[];
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  const selectItem = (item: SettingsRowProps): void => {
    onClose();
    item.onPress();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <SettingsGroup>
        {items.map((item) => (
          <SettingsRow key={item.label} {...item} onPress={() => selectItem(item)} />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
