import Svg, { Path } from "react-native-svg";
import { drawingOf } from "@/config/placeDrawings";
import { usePalette } from "@/hooks/useAppearance";

export function PlaceDrawing({ subject }: { subject: string }) {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="xMidYMid slice">
      {drawingOf(subject).map(([tone, path], index) => (
        <Path key={index} d={path} fill={palette[tone]} />
      ))}
    </Svg>
  );
}
