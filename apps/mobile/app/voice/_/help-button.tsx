import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/button";
import { Section } from "@/components/ui/card";
import { Dialog } from "@/components/ui/dialog";
import { Text } from "@/components/ui/text";

const EXAMPLES_BY_TOPIC = {
  Lots: {
    "Lot 7, oak dresser": "Sets the number. The rest is the title.",
    "Next, brass lamp": "Moves on to the next number.",
    "Lot 12 B, sugar tongs": "A number can end in a letter.",
    "Lot 7, quantity two": "Goes back to add a detail.",
  },
  Details: {
    "Estimate two to three hundred": "Low and high estimate",
    "Starting bid 25": "Starting bid",
    "Reserve 500": "Reserve",
    "42 by 18 by 34 inches": "Dimensions",
    "Condition, one pull missing": "Condition",
    "Description, four drawers": "Description",
    "Consigner Miller": "A consigner's name or code",
    "Location, north barn": "Location",
  },
  "Fixing and pausing": {
    "Scratch that": "Takes back the last thing you said.",
    Pause: "Lets you talk to the crew.",
    Resume: "Picks up where you left off.",
  },
};

export function HelpButton(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="circle-question-mark"
        label="What you can say"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="What you can say" onClose={() => setIsOpen(false)}>
          {Object.entries(EXAMPLES_BY_TOPIC).map(([topic, examples]) => (
            <Section key={topic} title={topic}>
              <View className="gap-2.5 rounded-2xl bg-tint p-4">
                {Object.entries(examples).map(([phrase, effect]) => (
                  <View key={phrase}>
                    <Text variant="strong" className="text-on-tint">
                      “{phrase}”
                    </Text>
                    <Text variant="caption">{effect}</Text>
                  </View>
                ))}
              </View>
            </Section>
          ))}
        </Dialog>
      )}
    </>
  );
}
