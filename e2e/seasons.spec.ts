import { expect, PLACES, test } from "./app";

const IN_ALONSA = { latitude: 50.93, longitude: -99.24 };
const WINNIPEG = { latitude: 49.8951, longitude: -97.1384 };

const deerRifle = (page) =>
  page.getByTestId("season").filter({
    hasText:
      /^White-tailed deer.*Nov 9, 2026 to Nov 29, 2026Manitoba resident · General/,
  });

/** Pages down a list of seasons to its closing notice, and gives all the text that went by. */
const readToEnd = (page) =>
  page
    .getByTestId("season")
    .first()
    .evaluate(async (card) => {
      let list = card;
      while (getComputedStyle(list).overflowY !== "auto")
        list = list.parentElement;
      const lines = new Set();
      while (![...lines].some((line) => line.startsWith("Not in this data"))) {
        list.scrollTop += list.clientHeight;
        await new Promise((resolve) => setTimeout(resolve, 100));
        for (const line of list.innerText.split("\n")) lines.add(line);
      }
      return [...lines];
    });

test("acceptance 2: offline, a tap on a GHA shows its seasons in three groups with today's chips", async ({
  app,
  page,
  context,
}) => {
  await page.clock.setFixedTime("2026-11-20T18:00:00Z");
  await app.open();
  const spot = await app.lookAt(PLACES.in31);
  await context.setOffline(true);
  await page.mouse.click(...spot);
  await expect(page.getByRole("heading", { name: "GHA 31" })).toBeVisible();
  await expect(
    app.text("official hunting guide and regulations govern"),
  ).toBeVisible();
  await expect(app.text("Big game")).toBeVisible();
  await expect(deerRifle(page)).toContainText("Open today");
  await expect(deerRifle(page)).toContainText("• 1 deer");
  expect(await readToEnd(page)).toEqual(
    expect.arrayContaining([
      "Closed",
      "Upcoming",
      "Predators",
      "Dates not in this data: see the hunting guide",
      "Game birds",
      "Unconfirmed: check the guide",
    ]),
  );
});

test.describe("on a phone in another time zone", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("chips turn over at Manitoba's midnight, with the screen open", async ({
    app,
    page,
  }) => {
    await page.clock.setFixedTime("2026-11-30T04:59:58Z");
    await app.open(PLACES.in31);
    await app.row("You are in GHA 31").click();
    await app.sheet.getByRole("button", { name: "GHA 31" }).click();
    await expect(deerRifle(page)).toContainText("Open today");
    await page.clock.setFixedTime("2026-11-30T05:00:00Z");
    await expect(app.text("Today in Manitoba: Nov 30, 2026")).toBeVisible();
    await expect(deerRifle(page)).toContainText("Closed");
  });

  test("sun times show both clocks, labelled", async ({ app }) => {
    await app.open(WINNIPEG);
    await app.press("Sun Times");
    await app.field("Date").fill("2026-11-15");
    await expect(app.fact("Sunset")).toContainText(
      "Nov 16, 2026, 7:45 a.m. on this phone’s clock",
    );
    await expect(app.fact("Sunset")).toContainText(
      "5:45 p.m. Manitoba time (UTC−5)",
    );
  });
});

test("acceptance 6: sun times match the reference, and legal light is 30 minutes either side", async ({
  app,
}) => {
  await app.open(WINNIPEG);
  await app.press("Sun Times");
  await app.field("Date").fill("2026-11-14");
  // The reference has 8:39:41 and 17:45:47.
  await expect(app.fact("Sunrise")).toHaveText("Sunrise8:40 a.m.");
  await expect(app.fact("Sunset")).toHaveText("Sunset5:46 p.m.");
  await expect(app.fact("Legal light starts")).toContainText("8:10 a.m.");
  await expect(app.fact("Legal light ends")).toContainText("6:15 p.m.");
  await app.moveTo({ latitude: 85, longitude: -95 });
  await expect(app.text("Not available")).toBeVisible();
});

test("the summary lists every category, and warns once the licence year is over", async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime("2027-04-01T12:00:00Z");
  await app.open();
  await expect(app.text("Regulations may be out of date")).toBeVisible();
  await app.press("Menu", "Season Summary");
  await expect(
    app.text("2026-27 seasons, published Jun 16, 2026"),
  ).toBeVisible();
  await expect(app.text("Regulations may be out of date")).toBeVisible();
  expect(await readToEnd(page)).toEqual(
    expect.arrayContaining(["Big game", "Predators", "Game birds"]),
  );
});

test("the banner names a WMA with its layer hidden; shown, a tap offers the choice", async ({
  app,
  page,
}) => {
  await app.open(IN_ALONSA);
  await expect(page.getByTestId("banner")).toContainText(
    "In Alonsa Wildlife Management Area: rules differ",
  );
  expect(await app.drawn("wma-fill")).toEqual([]);
  await app.press("Layers");
  await page.getByRole("switch", { name: "Wildlife Management Areas" }).click();
  await app.press("Close");
  await expect
    .poll(() => app.drawn("wma-fill"))
    .toContain("Alonsa Wildlife Management Area");
  await page.mouse.click(...(await app.lookAt(IN_ALONSA)));
  await expect(app.sheet).toContainText("GHA 19B");
  await app.sheet.getByRole("button", { name: "Alonsa" }).click();
  await expect(app.fact("Vehicle restrictions")).toContainText(
    "Not in this data",
  );
  await expect(app.fact("Species")).toContainText("moose");
});

test("a reserve underfoot opens its sheet", async ({ app }) => {
  await app.open({ latitude: 49.8853, longitude: -97.1772 });
  await app.row("In or near 1075 Portage Avenue").click();
  await app.sheet.getByRole("button", { name: "1075 Portage" }).click();
  await expect(app.sheet).toContainText(
    "Hunting rules differ inside this boundary",
  );
});

test("Turn In Poachers shows the number and the position before it dials", async ({
  app,
}) => {
  await app.open();
  await app.press("Turn In Poachers");
  await expect(app.sheet).toContainText("1-800-782-0076");
  await expect(app.sheet).toContainText("52.57530, -100.38819");
});

test("settings persist, and a wider offset is not called legal light", async ({
  app,
  page,
}) => {
  await app.open(WINNIPEG);
  await app.press("Menu", "Settings");
  await app.field("Minutes before sunrise").fill("45");
  await expect(app.text("Wider than the law’s 30 minutes")).toBeVisible();
  await page.getByRole("radio", { name: "Imperial" }).click();
  await page.getByRole("radio", { name: "Français" }).click();
  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
  await page.reload();
  await expect(app.detail).toContainText(/\d,\d\smi .*±6\svg/);
  await app.press("Heures du soleil");
  await app.field("Date").fill("2026-11-14");
  await expect(app.fact("Début des heures légales")).toContainText("8 h 10");
  await expect(app.text("hors des heures légales")).toBeVisible();
});
