import { View } from 'react-native';

function Grid({ data, renderItem, keyExtractor, onDragEnd }) {
  return (
    <View testID="sortable" onDragEnd={onDragEnd}>
      {data.map((item, index) => (
        <View key={keyExtractor(item)}>{renderItem({ item, index })}</View>
      ))}
    </View>
  );
}

export default { Grid, Handle: View };
