import { expect, PLACES, test } from "./app";

/** The photos in the browser's storage, as their sizes. */
const storedPhotos = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise(
        (resolve) => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await done(indexedDB.open("hunting-map-waypoint-photos"));
    const files = await done(
      database.transaction("photos").objectStore("photos").getAll(),
    );
    const images = await Promise.all(
      files.map((bytes) => createImageBitmap(new Blob([bytes]))),
    );
    return images.map(({ width, height }) => [width, height]);
  });

const choosePhoto = async (app, page, width, height) => {
  const png = await page.evaluate(
    (size) => Object.assign(document.createElement("canvas"), size).toDataURL(),
    { width, height },
  );
  await app.upload("Choose a photo", {
    name: "deer.png",
    mimeType: "image/png",
    buffer: Buffer.from(png.split(",")[1], "base64"),
  });
  await expect
    .poll(() =>
      page
        .getByLabel("Photo")
        .locator("img")
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBe(Math.min(width, 2048));
};

test("acceptance 3: a long press makes a waypoint, with a pin and a line in the list", async ({
  app,
  page,
}) => {
  await app.open();
  await app.press("Menu", "Waypoints");
  await expect(
    app.text("No waypoints yet — long-press the map to add one."),
  ).toBeVisible();
  await app.press("Back", "Back");
  const spot = await app.lookAt(PLACES.in31);
  await page.mouse.click(...spot, { delay: 1200 });
  await app.field("Name").fill("Stand A");
  await app.press("Save");
  await expect.poll(() => app.drawn("pin")).toHaveLength(1);
  await page.mouse.click(...spot);
  await expect(app.fact("Hunting area")).toContainText("GHA 31");
  await expect(app.fact("Coordinates")).toContainText("49.34379, -98.42026");
  await app.press("Back", "Menu", "Waypoints");
  await expect(app.row(/Spot ·/)).toHaveText([/^Stand A/]);
});

test("acceptance 4: latitude 95 blocks the save with a range error", async ({
  app,
}) => {
  await app.open();
  await app.press("Add waypoint", "Enter coordinates");
  await app.field("Name").fill("Camp");
  await app.field("Latitude").fill("95");
  await app.field("Longitude").fill("-97");
  await app.press("Save");
  await expect(app.text("Latitude out of range")).toBeVisible();

  await app.field("Latitude").fill("49,8951° N, 97,1384°");
  await expect(app.field("Longitude")).toHaveValue("97.1384");
  await expect(app.text("This point is outside Manitoba")).toBeVisible();
  await app.press("Use -97.1384, in Manitoba", "Save");
  await expect(app.toast).toHaveText("Saved");
});

test("acceptance 5: an edit outlives a restart, and deleting takes the pin and the photo", async ({
  app,
  page,
}) => {
  await app.open();
  await app.press("Add waypoint", "Current location");
  await app.field("Name").fill("Stand A");
  await choosePhoto(app, page, 4000, 3000);
  await app.press("Save", "Menu", "Waypoints");
  await app.row("Stand A").click();
  expect(await storedPhotos(page)).toEqual([[2048, 1536]]);

  await app.press("Edit");
  await choosePhoto(app, page, 300, 200);
  await app.press("Back", "Discard");
  expect(await storedPhotos(page)).toEqual([[2048, 1536]]);

  await app.press("Edit");
  await app.field("Description").fill("Faces <b>north</b>");
  await choosePhoto(app, page, 300, 200);
  await app.press("Save");
  await expect(app.fact("Description")).toContainText("Faces <b>north</b>");
  await page.reload();
  await app.press("Menu", "Waypoints");
  await app.row("Stand A").click();
  await expect(app.fact("Description")).toContainText("Faces <b>north</b>");
  await expect(page.getByLabel("Photo")).toBeVisible();
  expect(await storedPhotos(page)).toEqual([[300, 200]]);

  await app.press("Delete");
  await app.sheet.getByRole("button", { name: "Delete" }).click();
  await expect(app.text("No waypoints yet")).toBeVisible();
  await app.press("Back", "Back");
  await expect.poll(() => app.drawn("pin")).toEqual([]);
  expect(await storedPhotos(page)).toEqual([]);
});

test("a failed save keeps the draft and says why", async ({ app, page }) => {
  await app.open();
  await app.press("Add waypoint", "Map centre");
  await app.field("Name").fill("Stand A");
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException("No room", "QuotaExceededError");
    };
  });
  await app.press("Save");
  await expect(app.text("storage is full")).toBeVisible();
  await expect(app.field("Name")).toHaveValue("Stand A");
  await app.press("Save");
  await expect(app.toast).toHaveText("Saved");
});

test("acceptance 7: a GPX file with one bad point gives '4 imported, 1 skipped'", async ({
  app,
  page,
}) => {
  await app.open();
  await app.press("Menu", "Waypoints", "Import GPX");
  await app.upload("Choose a file", "testing/cases/gpx/16-cut-off.gpx");
  await expect(app.text("File could not be read: it is cut off")).toBeVisible();
  await app.upload("Choose a file", "testing/cases/gpx/11-route-only.gpx");
  await expect(app.text("routes cannot be imported")).toBeVisible();
  await app.upload("Choose a file", "testing/cases/gpx/01-five-one-bad.gpx");
  await expect(app.fact("Waypoints")).toHaveText("Waypoints4");
  await app.press("Import");
  await expect(app.text("4 imported, 1 skipped")).toBeVisible();
  await app.press("Done");
  await app.field("Search").fill("STÂND");
  await expect(app.row(/Other ·/)).toHaveText([/^Stand A/, /^Stand B/]);
  await page.getByRole("radio", { name: "Harvest" }).click();
  await expect(app.text("No waypoint matches")).toBeVisible();
});

test("imported tracks can be seen and deleted without Pro", async ({ app }) => {
  await app.open();
  await app.press("Menu", "Tracks", "Import GPX");
  await app.upload("Choose a file", "testing/cases/gpx/07-segments-gap.gpx");
  await app.press("Import");
  await expect(app.text("2 tracks imported")).toBeVisible();
  await app.press("See the tracks");
  await app.row(/^Morning and evening 0.33/).click();
  await expect.poll(() => app.drawn("track")).toEqual(["line"]);
  await app.press("Menu", "Tracks", "Delete: Morning and evening", "Delete");
  await expect(app.row(/ points/)).toHaveText([/^Drag out/]);
});

test("acceptance 8: offline, weather says that it needs a connection", async ({
  app,
  context,
}) => {
  await app.open();
  await app.lookAt(PLACES.in14);
  await context.setOffline(true);
  await app.press("Weather");
  await expect(app.text("Weather needs an internet connection.")).toBeVisible();
  await context.setOffline(false);
  await expect(app.text("Sample readings")).toBeVisible();
  await expect(app.fact("Wind")).toContainText("18 km/h from the northwest");
});

test("sharing keeps text as text, leaves the landowner out, and is disabled offline", async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(
    () =>
      (window.open = (url) =>
        (window.opened = [...(window.opened ?? []), url])),
  );
  await app.open();
  await app.press("Add waypoint", "Current location");
  await app.field("Name").fill("Oak & ash?bcc=x #1+2");
  await page.getByRole("radio", { name: "Landowner" }).click();
  await app.field("Landowner’s phone").fill("204 555 0142");
  await page.getByRole("radio", { name: "Spot" }).click();
  await app.press("Save", "Menu", "Send my location", "Waypoints");
  await app.row("Oak & ash").click();
  await app.press("Share by email", "Share on Twitter");
  await expect(app.button("Call landowner")).toBeVisible();

  const [position, mail, tweet] = (
    await page.evaluate(() => window.opened)
  ).map((url) => Object.fromEntries(new URL(url).searchParams));
  const lines = [
    "Oak & ash?bcc=x #1+2",
    "52.57530, -100.38819",
    "GHA 14",
    "https://maps.google.com/?q=52.57530,-100.38819",
  ];
  expect(position.body.split("\r\n")).toEqual([
    "My location",
    lines[1],
    lines[2],
    expect.stringContaining("GPS"),
    lines[3],
  ]);
  expect(mail).toEqual({ subject: lines[0], body: lines.join("\r\n") });
  expect(tweet).toEqual({ text: lines.join("\n") });

  await context.setOffline(true);
  await expect(
    app.row(/Share by email Sharing needs an internet connection/),
  ).toBeDisabled();
});

test("sun times can be had for a waypoint", async ({ app, page }) => {
  await app.open();
  await app.addWaypoint("Churchill", "58.7684, -94.165");
  await app.press("Sun Times");
  await app.field("Date").fill("2027-01-06");
  await page.getByRole("radio", { name: "A waypoint" }).click();
  await app.row("Churchill").click();
  await expect(app.fact("Sunrise")).toContainText("10:05 a.m.");
});
