import { STEPS } from '@curbloop/domain/enrollment/signup';
import { useNavigation, useRoute } from '@react-navigation/native';

const indexOf = (params) => Math.max(0, STEPS.indexOf(params?.step));

/** Each step is a screen of its own, so that Back and reload keep the place. */
export function useSteps({ reached, outcome }, change) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const asked = indexOf(params);

  // Once it is booked, Back must not lead to a form that could book it again.
  const index =
    outcome && asked > 0 ? STEPS.indexOf('done') : Math.min(asked, reached);

  const paramsFor = (target) => ({
    slug: params?.slug,
    step: target > 0 ? STEPS[target] : undefined,
  });

  function advance(changes) {
    change({ ...changes, reached: index + 1, outcome: null });
    navigation.push(name, paramsFor(index + 1));
  }

  function backTo(target) {
    const below = navigation.getState().routes.at(target - index - 1);

    if (below?.name === name && indexOf(below.params) === target) {
      navigation.pop(index - target);
    } else {
      navigation.setParams(paramsFor(target));
    }
  }

  return { index, step: STEPS[index], advance, backTo };
}
