// A draft reads every template's items. This keeps them apart from the lines of years of projects.
export const templateItems = `
CREATE INDEX templateItems ON lineItems (ownerId, catalogueItemId) WHERE ownerType = 'template';
`;
