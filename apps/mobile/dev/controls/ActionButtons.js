/** One button for each entry of `actions`, which maps a label to a function. */
export default function ActionButtons({ actions }) {
  return Object.entries(actions).map(([label, runAction]) => (
    <button key={label} type="button" onClick={() => runAction()}>
      {label}
    </button>
  ));
}
