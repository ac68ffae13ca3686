const HTML_ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup whose interpolated text is already escaped. */
export type Html = { readonly markup: string };

type HtmlValue = string | number | Html | Html[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(
    /[&<>"']/g,
    character => HTML_ENTITIES[character] ?? character,
  );
}

/** Template tag that escapes every interpolated value except nested `Html`. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + renderValue(values[index] ?? ""))
      .join(""),
  };
}
