import { useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface DrawingProps {
  svg: string;
  width: number;
  height: number;
}

/** Renders SVG source. Each instance gets its own clip path ids. */
export function Drawing({ svg, ...svgProps }: DrawingProps) {
  const clipId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden>
      <SvgXml xml={svg.replaceAll('clipId', clipId)} {...svgProps} />
    </View>
  );
}
