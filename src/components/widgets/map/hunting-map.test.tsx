import {
  FillLayer,
  LineLayer,
  MapView,
  MarkerView,
  offlineManager,
  ShapeSource,
} from "@rnmapbox/maps";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import * as constants from "@/constants";
import {
  headline,
  IN_14,
  IN_15,
  launch,
  NEAR_15_20,
  pass,
  press,
} from "../../../../testing/phone";

jest.mock("@/constants", () => ({
  __esModule: true,
  MAPBOX_TOKEN: "",
  MAPBOX_STYLE_URL: "mapbox://styles/test",
  HAS_STAND_INS: true,
}));

const mapProps = () => screen.UNSAFE_getByType(MapView).props;
const layer = (type, id) =>
  screen.UNSAFE_getAllByType(type).find(({ props }) => props.id === id).props;
const setToken = (token) => Object.assign(constants, { MAPBOX_TOKEN: token });

afterEach(() => setToken(""));

test("with no token, outlines and numbers draw on a blank style, with telemetry off", async () => {
  await launch();
  const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
  expect(setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/\S/));
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    setTelemetryEnabled.mock.invocationCallOrder[0],
  );
  expect(mapProps().styleURL).toBeUndefined();
  expect(JSON.parse(mapProps().styleJSON).sources).toEqual({});
  expect(layer(ShapeSource, "gha").shape.features).toHaveLength(62);
  expect(screen.UNSAFE_getAllByType(MarkerView).length).toBeGreaterThan(30);
});

test("fixes mark the named GHAs and move the dot, and never render the outlines again", async () => {
  const phone = await launch();
  await pass(2000);
  const render = jest.spyOn(ShapeSource.prototype, "render");
  for (const point of [IN_14, IN_15, NEAR_15_20]) await phone.report(point);
  expect(new Set(render.mock.contexts.map(({ props }) => props.id))).toEqual(
    new Set(["position"]),
  );
  expect(layer(LineLayer, "possible-line")).toMatchObject({
    sourceID: "gha",
    filter: ["in", ["get", "id"], ["literal", ["15", "20"]]],
    style: { visibility: "visible", lineWidth: 2.5 },
  });
  expect(layer(FillLayer, "certain-fill").style.visibility).toBe("none");
  expect(
    layer(ShapeSource, "position").shape.features[1].geometry.coordinates,
  ).toEqual(NEAR_15_20);
});

test.each([
  [
    "fails",
    () => fireEvent(screen.UNSAFE_getByType(MapView), "mapLoadingError"),
  ],
  ["never loads", () => pass(9000)],
])(
  "a style that %s gives way to the blank one, and the banner never waits",
  async (_, fail) => {
    setToken("pk.test");
    const phone = await launch();
    await phone.report(IN_14);
    expect([mapProps().styleURL, headline()]).toEqual([
      "mapbox://styles/test",
      "You are in GHA 14",
    ]);
    await fail();
    expect(mapProps()).toMatchObject({ styleJSON: expect.any(String) });
    expect(mapProps().styleURL).toBeUndefined();
  },
);

test("a tile error after the style has loaded keeps the cached map", async () => {
  setToken("pk.test");
  await launch();
  fireEvent(screen.UNSAFE_getByType(MapView), "didFinishLoadingStyle");
  fireEvent(screen.UNSAFE_getByType(MapView), "mapLoadingError");
  await pass(9000);
  expect(mapProps().styleURL).toBe("mapbox://styles/test");
});

test("the province pack shows progress, and a failure is not called complete", async () => {
  setToken("pk.test");
  const createPack = jest
    .spyOn(offlineManager, "createPack")
    .mockResolvedValue();
  const progress = (done) =>
    act(() =>
      createPack.mock.lastCall[1](null, {
        completedResourceCount: done,
        requiredResourceCount: 40,
      }),
    );
  await launch();
  await press("Layers", "Download Manitoba");
  expect(createPack.mock.lastCall[0]).toMatchObject({
    minZoom: 0,
    maxZoom: 10,
    bounds: [
      [-88.94, 60.01],
      [-102.01, 48.99],
    ],
  });
  progress(10);
  expect(screen.getByText(/25\s%/)).toBeTruthy();
  act(() => createPack.mock.lastCall[2]());
  progress(40);
  expect(screen.getByText("The download did not finish.")).toBeTruthy();
  await press("Download Manitoba");
  progress(40);
  expect(
    screen.getByText("Manitoba’s base map is on this device."),
  ).toBeTruthy();
});
