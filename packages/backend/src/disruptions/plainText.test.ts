import fc from "fast-check";
import { expect, it } from "vitest";

import { cleanDisruptionText, toPlainText } from "./plainText";

it.each([
  [
    "<h2>Delays</h2><p>Trains &amp; <b>buses</b><br>are late.</p>",
    "Delays\n\nTrains & buses\nare late.",
  ],
  ["<ul><li>8A</li><li>8B</li></ul>", "• 8A\n• 8B"],
  [
    "<table><tr><td>08:00</td><td>Cancelled</td></tr><tr><td>09:00</td></tr></table>",
    "08:00 Cancelled\n09:00",
  ],
  ['See <a href="https://example.org/map">the map</a>', "See the map (https://example.org/map)"],
  ["<script>run()</script><style>p{}</style><img src=x>Closed", "Closed"],
  ["First\r\nSecond\n\n\n\nThird", "First\nSecond\n\nThird"],
  ["Waits < 10 min & fares > £2", "Waits < 10 min & fares > £2"],
  ["Lift\u0000 \u202Eout\u0007&nbsp;of&#8; order", "Lift out of order"],
])("converts %j", (text, expected) => {
  expect(toPlainText(text)).toBe(expected);
});

it("leaves no control character, whatever the markup", () => {
  const fragment = fc.oneof(
    fc.string({ unit: "binary-ascii" }),
    fc.constantFrom("<li>", "<table>", "<td>", "&#27;", "<b>".repeat(3000)),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      expect(toPlainText(fragments.join(""))).not.toMatch(/(?!\n)\p{Cc}/u);
    }),
    { numRuns: 40 },
  );
});

it("continues a long title in the body, and takes a missing one from it", () => {
  const title = "x".repeat(400);
  expect(cleanDisruptionText({ title, body: "More" })).toEqual({
    title: `${"x".repeat(299)}…`,
    body: `${title}\n\nMore`,
  });
  expect(cleanDisruptionText({ title: "", body: "Closed\nAll day" }).title).toBe("Closed");
});
