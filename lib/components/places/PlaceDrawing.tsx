import { useId } from "react";
import { useColorScheme } from "react-native";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import type { Format } from "@/drawings/drawing";
import { drawPlace } from "@/drawings/drawPlace";
import type { Place } from "@/models/places/place";

/** Fills its parent. */
export function PlaceDrawing({ place, format }: { place: Place; format: Format }) {
  const { frame, shapes } = drawPlace(place, useColorScheme() === "dark" ? "dusk" : "day", format);
  const id = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`${frame.x} ${frame.y} ${frame.width} ${frame.height}`} preserveAspectRatio="xMidYMid slice">
      <Defs>
        {shapes.map(
          ({ fill }, index) =>
            typeof fill !== "string" && (
              <LinearGradient key={index} id={id + index} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={fill.top.y} y2={fill.bottom.y}>
                <Stop offset={0} stopColor={fill.top.colour} />
                <Stop offset={1} stopColor={fill.bottom.colour} />
              </LinearGradient>
            )
        )}
      </Defs>
      {shapes.map(({ path, fill }, index) => (
        <Path key={index} d={path} fill={typeof fill === "string" ? fill : `url(#${id}${index})`} />
      ))}
    </Svg>
  );
}
