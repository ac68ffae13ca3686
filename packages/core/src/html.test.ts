import { expect, test } from "vitest";

import { html } from "./html";

test("escapes interpolated text", () => {
  expect(html`<p>${'<b a="1">&'}</p>`.markup).toBe(
    "<p>&lt;b a=&quot;1&quot;&gt;&amp;</p>",
  );
});

test("does not escape nested markup again", () => {
  const items = ["a&b", 0].map(value => html`<li>${value}</li>`);
  expect(html`<ul>${items}</ul>`.markup).toBe(
    "<ul><li>a&amp;b</li><li>0</li></ul>",
  );
});
