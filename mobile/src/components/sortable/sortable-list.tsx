export { DraggableList as SortableList } from './draggable-list';
