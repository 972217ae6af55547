// react-native-maps, with the order of events that its own source gives.
import { Component } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const [Marker, Polygon, Polyline] = [View, View, View];

export default class MapView extends Component {
  state = { isReady: false };
  camera = this.props.initialCamera;

  // The camera first comes to rest straight after the map is ready, before React has drawn again.
  componentDidMount() {
    this.setState({ isReady: true }, this.props.onMapReady);
    this.props.onRegionChangeComplete({}, { isGesture: false });
  }
  getCamera() {
    if (!this.state.isReady) {
      this.setState(() => {
        throw new Error('Android crashes looking for the view with tag -1.');
      });
    }
    return Promise.resolve(this.camera);
  }
  animateCamera(camera) {
    this.camera = camera;
    this.props.onRegionChangeComplete({}, { isGesture: false });
  }
  render() {
    return <View {...this.props}>{this.state.isReady && this.props.children}</View>;
  }
}
