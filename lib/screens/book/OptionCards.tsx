import { msg, t } from "@lingui/core/macro";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { InlineError } from "@/components/ui/InlineError";
import { TextField } from "@/components/ui/TextField";
import { PAPERS, PRINT_SIZES, problemWithText, type BookOptions } from "@/models/book/options";

interface Props {
  options: BookOptions;
  canPrint?: (text: string) => boolean;
  onChange: (change: Partial<BookOptions>) => void;
}

const PAPER_NAMES = { letter: msg({ message: "Letter", context: "a size of paper" }), a4: msg`A4` };
const PRINT_NAMES = { ordinary: msg`Ordinary print`, large: msg`Large print` };

function Words({ field, label, options, canPrint, onChange }: Props & { field: "title" | "dedication"; label: string }) {
  const problem = problemWithText(options, field);
  return (
    <View className="gap-1">
      <AppText kind="label">{label}</AppText>
      <TextField
        aria-label={label}
        multiline={field === "dedication"}
        value={options[field]}
        invalid={problem !== undefined}
        onChangeText={(text) => onChange({ [field]: text })}
        className={field === "dedication" ? "web:[field-sizing:content]" : ""}
      />
      <InlineError
        text={problem ?? (canPrint?.(options[field]) === false ? t`The book cannot print some of these characters.` : undefined)}
      />
    </View>
  );
}

export function OptionCards(props: Props) {
  const { options, onChange } = props;
  return (
    <>
      <Card title={t`Title page`}>
        <Words {...props} field="title" label={t`Title`} />
        <Words {...props} field="dedication" label={t({ message: "Dedication (optional)", context: "in a book" })} />
      </Card>
      <Card title={t`Paper and print`}>
        <PillToggle
          label={t`Paper`}
          options={PAPERS}
          nameOf={(paper) => t(PAPER_NAMES[paper])}
          value={options.paper}
          onChange={(paper) => onChange({ paper })}
        />
        <PillToggle
          label={t`Size of print`}
          options={PRINT_SIZES}
          nameOf={(size) => t(PRINT_NAMES[size])}
          value={options.printSize}
          onChange={(printSize) => onChange({ printSize })}
        />
      </Card>
    </>
  );
}
