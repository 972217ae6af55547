import { Component } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';
export const [Marker, Polygon, Polyline] = [View, View, View];

export default class MapView extends Component {
  camera = this.props.initialCamera;
  getCamera = async () => this.camera;
  animateCamera(camera) {
    this.camera = camera;
    this.props.onRegionChangeComplete({}, { isGesture: false });
  }
  render() {
    return <View {...this.props} />;
  }
}
