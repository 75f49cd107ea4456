import Svg, { Path } from "react-native-svg";
import { getDrawing, type Shape } from "@/config/placeDrawings";
import { usePalette } from "@/hooks/useAppearance";

function Shapes({ shapes }: { shapes: Shape[] }) {
  const palette = usePalette();
  return (
    <>
      {shapes.map(([tone, path], index) => (
        <Path key={index} d={path} fill={palette[tone]} />
      ))}
    </>
  );
}

export function PlaceDrawing({ subject }: { subject: string }) {
  const { background, foreground } = getDrawing(subject);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="xMidYMid slice">
      <Shapes shapes={background} />
      <Shapes shapes={foreground} />
    </Svg>
  );
}
