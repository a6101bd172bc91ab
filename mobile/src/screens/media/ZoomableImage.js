import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import FileStatus from './FileStatus';
import MediaImage from '../../components/MediaImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom, and drag to move. */
export default function ZoomableImage({ file }) {
  const [status, setStatus] = useState('loading');
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x, y) {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <View style={styles.frame} onLayout={(event) => size.set(event.nativeEvent.layout)}>
      {status !== 'failed' && (
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.frame, zoomStyle]}>
            <MediaImage
              file={file}
              alt={file.name}
              isThumbnail={false}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.frame}
              onLoad={() => setStatus('loaded')}
              onError={() => setStatus('failed')}
            />
          </Animated.View>
        </GestureDetector>
      )}
      {status !== 'loaded' && (
        <FileStatus hasFailed={status === 'failed'} onRetry={() => setStatus('loading')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
