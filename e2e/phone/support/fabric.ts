import { standIn } from './standIn';

const copyOf = (node, props, children) => ({
  ...node,
  props: { ...node.props, ...props },
  children,
});

const flatten = (node) => [node, ...node.children.flatMap(flatten)];

/** Keeps the tree of native views that React commits. Nothing is laid out or drawn. */
export class Fabric {
  private root = { name: 'Root', props: {}, children: [] };

  manager = standIn({
    createNode: (_tag, name, _root, props) => copyOf({ name }, props, []),
    cloneNodeWithNewChildren: (node, children = []) => copyOf(node, {}, children),
    cloneNodeWithNewProps: (node, props) => copyOf(node, props, [...node.children]),
    cloneNodeWithNewChildrenAndProps: (node, ...rest) =>
      copyOf(node, rest.at(-1), rest.length > 1 ? rest[0] : []),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot: (_tag, children) => (this.root = { ...this.root, children }),
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_getCurrentEventPriority: () => 0,
  });

  /** The views of the screen in front. */
  views() {
    const stack = flatten(this.root).find(({ name }) => name === 'RNSScreenStack');
    return flatten(stack?.children.at(-1) ?? this.root);
  }

  byTestId = (testId) => this.views().find(({ props }) => props.testID === testId);

  text = () =>
    this.views()
      .filter(({ name }) => name === 'RCTRawText')
      .map(({ props }) => props.text)
      .join('\n');
}
