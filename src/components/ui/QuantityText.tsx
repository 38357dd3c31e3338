import type { ReactElement } from 'react';

import type { ColorName, TextVariant } from '../../theme';
import type { Quantity } from '../../utils/formatter';
import { Text } from './Text';

interface QuantityTextProps {
  quantity: Quantity;
  variant?: TextVariant;
  unitVariant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A large number with its small unit. */
export function QuantityText({
  quantity,
  variant = 'figure',
  unitVariant = 'label',
  color = 'text',
  unitColor = 'textSubtle',
}: QuantityTextProps): ReactElement {
  return (
    <Text variant={variant} color={color} isTabular>
      {quantity.value}
      {!!quantity.unit && (
        // A nested line height would replace the number's on Android.
        <Text
          variant={unitVariant}
          color={unitColor}
          style={{ lineHeight: undefined, letterSpacing: 0 }}
        >
          {` ${quantity.unit}`}
        </Text>
      )}
    </Text>
  );
}
