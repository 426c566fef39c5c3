const FakePagerView = () => null;

export default FakePagerView;
