export const materials = {
  location: { page: 'page {{value}}', slide: 'slide {{value}}' },
  deleted: { chip: 'Deleted material' },
};
