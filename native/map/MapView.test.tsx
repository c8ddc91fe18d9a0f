import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {MapView} from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  PROVIDER_GOOGLE: 'google',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));
jest.mock('../files/fileSystem', () => ({
  getStoredFileUrl: path => `file:///Application%20Support/${path}`,
}));

const CAMERA = {center: {lat: 39, lng: -4}, zoom: 14, isAnimated: false};
const STORED_TILES = {directory: 'tiles/first', minZoom: 10, maxZoom: 17};
const COORDINATE = {latitude: 40, longitude: -3};

function buildMap(props) {
  return (
    <MapView
      camera={CAMERA}
      padding={{top: 0, bottom: 0}}
      isInteractive
      storedTiles={null}
      polygons={[]}
      lines={[]}
      circle={null}
      markers={[]}
      onCameraChange={() => {}}
      {...props}
    />
  );
}

function renderMap(props = {}) {
  const nativeMap = {
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
    getCamera: async () => ({center: COORDINATE, zoom: 15}),
  };
  render(buildMap(props), {createNodeMock: () => nativeMap});
  return nativeMap;
}

function getElement(type) {
  return screen.UNSAFE_getByType(type);
}

afterEach(() => jest.restoreAllMocks());

it('is a north-up Google map', () => {
  renderMap();

  expect(screen.root.props).toMatchObject({
    provider: 'google',
    rotateEnabled: false,
    pitchEnabled: false,
  });
});

describe('stored tiles', () => {
  it('are read from a file template, with no cache options', () => {
    renderMap({storedTiles: STORED_TILES});

    expect(getElement('UrlTile').props).toEqual({
      urlTemplate: 'file:///Application%20Support/tiles/first/{z}/{x}/{y}',
      minimumZ: 10,
      maximumNativeZ: 17,
      maximumZ: 19,
      zIndex: 0,
    });
  });

  it("hide the provider's map", () => {
    renderMap({storedTiles: STORED_TILES});

    expect(screen.root.props.mapType).toBe('none');
  });

  it('remount their layer when the area changes', () => {
    renderMap({storedTiles: STORED_TILES});
    const firstLayer = getElement('UrlTile');

    screen.rerender(
      buildMap({storedTiles: {...STORED_TILES, directory: 'tiles/second'}}),
    );

    expect(getElement('UrlTile') === firstLayer).toBe(false);
  });

  it.each([
    ['ios', 17],
    ['android', 19],
  ])('limit the zoom on %s to %d', (platform, expectedZoom) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderMap({storedTiles: STORED_TILES});

    expect(screen.root.props.maxZoomLevel).toBe(expectedZoom);
  });
});

it('applies a camera update that arrived before the map was ready', () => {
  const nativeMap = renderMap();
  screen.rerender(buildMap({camera: {...CAMERA, zoom: 16}}));

  fireEvent(screen.root, 'mapReady');

  expect(nativeMap.setCamera.mock.calls).toEqual([
    [{center: {latitude: 39, longitude: -4}, zoom: 16, heading: 0, pitch: 0}],
  ]);
});

it('reports the camera after a gesture', async () => {
  const onCameraChange = jest.fn();
  renderMap({onCameraChange});

  await act(async () => fireEvent(screen.root, 'regionChangeComplete'));

  expect(onCameraChange).toHaveBeenCalledWith({
    center: {lat: 40, lng: -3},
    zoom: 15,
  });
});

it("does not report a marker's press as a press on the map", () => {
  const onPress = jest.fn();
  renderMap({onPress});

  fireEvent(screen.root, 'press', {
    nativeEvent: {action: 'marker-press', coordinate: COORDINATE},
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports where a marker was dropped', () => {
  const onDragEnd = jest.fn();
  renderMap({
    markers: [
      {
        id: 'vertex',
        kind: 'handle',
        label: '',
        position: CAMERA.center,
        onDragEnd,
      },
    ],
  });

  fireEvent(getElement('Marker'), 'dragEnd', {
    nativeEvent: {coordinate: COORDINATE},
  });

  expect(onDragEnd).toHaveBeenCalledWith({lat: 40, lng: -3});
});

it("passes a polygon's holes", () => {
  renderMap({
    polygons: [{id: 'boundary', outerRing: [], holes: [[{lat: 40, lng: -3}]]}],
  });

  expect(getElement('Polygon').props.holes).toEqual([
    [{latitude: 40, longitude: -3}],
  ]);
});
