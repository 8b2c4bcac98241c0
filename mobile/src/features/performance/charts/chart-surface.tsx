import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { color, font } from '@/src/lib/theme';

interface ChartSurfaceProps {
  height: number;
  /** The chart in words, for screen readers. */
  label: string;
  onTouch: (x: number, y: number, width: number) => void;
  children: (width: number) => ReactNode;
}

/** A drawing as wide as its card that reports where it is touched. A vertical drag still scrolls the page. */
export function ChartSurface({ height, label, onTouch, children }: ChartSurfaceProps): ReactElement {
  const [width, setWidth] = useState(0);
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    onTouch(nativeEvent.locationX, nativeEvent.locationY, width);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      // A screen further back in the stack is laid out with no width.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      {width > 0 ? (
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        </View>
      ) : null}
    </View>
  );
}

export function ChartText({ strong, ...text }: TextProps & { strong?: boolean }): ReactElement {
  return <Text fontFamily={strong ? font.bold : font.regular} fontSize={11} fill={color.inkSoft} {...text} />;
}

const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
