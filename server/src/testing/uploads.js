import sharp from 'sharp';

export const plainImage = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

/** The payload and headers of a multipart upload that claims to be a JPEG. */
export const multipartFile = (bytes, field = 'file') => [
  Buffer.concat([
    Buffer.from(
      `--edge\r\nContent-Disposition: form-data; name="${field}"; filename="bottle.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
    ),
    Buffer.from(bytes),
    Buffer.from('\r\n--edge--\r\n'),
  ]),
  {'content-type': 'multipart/form-data; boundary=edge'},
];
