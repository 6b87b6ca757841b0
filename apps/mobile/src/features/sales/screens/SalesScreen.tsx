import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '@/components/layout';
import { ShiftGate } from '@/features/shifts';
import { useIsWide } from '@/hooks';
import { useWorkingShiftId } from '@/services/till';
import { CartNews } from '../components/CartNews';
import { CartPanel } from '../components/CartPanel';
import { KeyboardScanner } from '../components/KeyboardScanner';
import { PayBar } from '../components/PayBar';
import { ProductPicker } from '../components/ProductPicker';
import { RingingPrompts } from '../components/RingingPrompts';
import { CART_WIDTH } from '../constants/layout';
import { useRinging } from '../hooks/useRinging';

function Goods({ shiftId }: { shiftId: string }) {
  const ringing = useRinging();
  return (
    <View className="flex-1">
      <ProductPicker shiftId={shiftId} ringing={ringing} />
      <RingingPrompts ringing={ringing} />
      <KeyboardScanner onScan={ringing.ringScan} />
    </View>
  );
}

function Counter() {
  const shiftId = useWorkingShiftId();
  const isWide = useIsWide();
  // With the keyboard up, a phone has room for the results and the pay bar only.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible && keyboard.height > 0);
  return (
    <Screen scroll={false} wide>
      <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
        {shiftId && <Goods shiftId={shiftId} />}
        <View
          className={`border-border bg-card ${isWide ? 'border-l' : 'rounded-t-3xl border-t'}`}
          style={isWide && { width: CART_WIDTH }}
        >
          <View className={isWide ? 'flex-1' : isTyping ? 'hidden' : ''}>
            <CartPanel isBeside={isWide} />
          </View>
          <CartNews />
          <PayBar />
        </View>
      </View>
    </Screen>
  );
}

export function SalesScreen() {
  return (
    <ShiftGate>
      <Counter />
    </ShiftGate>
  );
}
