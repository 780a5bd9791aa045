import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center active:opacity-70"
    >
      <View
        className={cx('w-12 flex-row rounded-full p-[3px]', isOn ? 'bg-primary' : 'bg-inactive')}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[22px] w-[22px] rounded-full bg-header-foreground" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
