module.exports = { ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'), __esModule: true };
