import { Text } from "react-native";
import type { TextPiece } from "@/models/visits/foundWords";

/** Goes inside a text, whose size it takes. The line under a found word marks it where the text is bold already. */
export const MarkedText = ({ pieces }: { pieces: TextPiece[] }) =>
  pieces.map(({ text, found }, index) =>
    found ? (
      <Text key={index} testID="found" className="bg-tint font-strong text-ink underline">
        {text}
      </Text>
    ) : (
      text
    )
  );
