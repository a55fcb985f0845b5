import type { ReactNode } from 'react';

import type { Tone } from '@/theme/tokens';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  description?: string;
  /** Red marks a destructive item. */
  tone?: Tone;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  subtitle?: string;
  /** A false entry is left out, so that an item can be conditional. */
  items: (MenuItem | false)[];
  onClose: () => void;
  children?: ReactNode;
}

/** A list of actions. It calls `onClose` before the chosen item's `onPress`. */
export function MenuSheet({ items, children, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {items
        .filter((item) => item !== false)
        .map(({ label, icon, description, tone = 'blue', onPress }, index) => (
          <Row
            key={index}
            title={label}
            titleColor={tone === 'red' ? 'red' : 'text'}
            subtitle={description}
            subtitleLines={2}
            leading={<IconSquare icon={icon} tone={tone} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      {children}
    </Sheet>
  );
}
