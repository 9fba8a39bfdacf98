export async function readBlob(objectUrl) {
  const response = await fetch(objectUrl);
  return response.blob();
}
