export const catalogErrors = {
  duplicate_barcode: '“{{name}}” already has this barcode.',
  duplicate_plu: '“{{name}}” already has this scale code.',
  duplicate_category: 'You already have a category with this name.',
  category_limit: 'A store can have at most {{limit}} categories.',
  category_order_mismatch: 'The categories just changed. Check the order and save again.',
  invalid_weight_unit: 'A weighed product is sold per kg or per 斤.',
  stock_already_tracked: 'Stock of “{{name}}” is already tracked. Change it with a count.',
  stock_not_tracked: 'Stock of “{{name}}” is not tracked.',
  not_an_image: 'This file is not a photo. Choose a JPEG or PNG image.',
  photo_resource_limit: 'This photo is too large to process. Choose a smaller one.',
  too_many_pixels: 'This photo is over {{limitMegapixels}} megapixels. Choose a smaller one.',
};
