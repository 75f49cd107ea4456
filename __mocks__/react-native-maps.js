const { Component } = require("react");
const { jsx } = require("react/jsx-runtime");

function complete(camera) {
  if (camera.pitch === undefined || camera.heading === undefined) throw new Error("NoSuchKeyException: pitch or heading");
  return camera;
}

class FakeMap extends Component {
  camera = complete(this.props.initialCamera);
  getCamera = async () => this.camera;
  setCamera = (camera) => {
    this.camera = complete(camera);
    this.props.onRegionChangeComplete({ ...camera.center, latitudeDelta: 1, longitudeDelta: 1 });
  };
  animateCamera = this.setCamera;
  /** On iOS a marker that moves among its siblings is rebuilt, without the picture of its view. */
  rebuiltMarkers = [];
  componentDidUpdate(previous) {
    const [before, after] = [previous, this.props].map(({ children }) => children.map(({ key }) => key));
    const staying = before.filter((key) => after.includes(key));
    this.rebuiltMarkers.push(...after.filter((key) => before.includes(key)).filter((key, index) => key !== staying[index]));
  }
  render() {
    return jsx("GoogleMap", { ...this.props, testID: "map", instance: this });
  }
}

module.exports = { __esModule: true, default: FakeMap, Marker: "Marker", Callout: "Callout", PROVIDER_GOOGLE: "google" };
