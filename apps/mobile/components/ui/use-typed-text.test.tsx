import { Portal, PortalHost } from "@rn-primitives/portal";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";

import { useTypedText } from "./use-typed-text";

test("an input in a portal never renders the previous text after a change", () => {
  const renderedValues = [];
  function Input(props) {
    const valueProps = useTypedText(props);
    renderedValues.push(valueProps.value);
    return <TextInput aria-label="Title" {...valueProps} />;
  }
  function Form() {
    const [text, setText] = useState("Oa");
    return (
      <Portal name="dialog">
        <Input value={text} onChangeText={setText} />
      </Portal>
    );
  }
  render(
    <>
      <Form />
      <PortalHost />
    </>,
  );

  fireEvent.changeText(screen.getByLabelText("Title"), "Oak");

  expect(renderedValues).toEqual(["Oa", "Oak", "Oak"]);
});
