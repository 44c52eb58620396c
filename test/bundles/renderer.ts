const INSETS = { top: 24, right: 0, bottom: 34, left: 0 }

const nothing = () => {}

/** Nothing is laid out. What fills the screen is tall, so that lists draw many rows. */
const boxOf = ({ type, props }) => [0, 0, 360, props.flex || /Scroll/.test(type) ? 2000 : 80]

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.activityState === 0 ||
  props.display === 'none'

function shown(view) {
  if (isHidden(view)) return []
  const children = view.type === 'RNSScreenStack' ? view.children.slice(-1) : view.children
  return [view, ...children.flatMap(shown)]
}

const textOf = view =>
  shown(view)
    .map(({ type, props }) => (type === 'RCTRawText' ? props.text : ''))
    .join('')

export const holds = (view, inner) =>
  view.tag === inner.tag || view.children.some(child => holds(child, inner))

/** What a screen reader would call it. */
export const nameOf = view =>
  view.props.accessibilityLabel ??
  (view.props.accessible || view.type === 'RCTText' ? textOf(view) : '')

/** The native half of React Native's renderer: it keeps the tree of views, and sends them events. */
export class Renderer {
  roots = []

  constructor(app) {
    this.app = app
    const clone = (view, props, children) => ({
      ...view,
      props: { ...view.props, ...props },
      children,
    })
    const measuring = {
      measure: (view, answer) => answer(...boxOf(view), 0, 0),
      measureInWindow: (view, answer) => answer(...boxOf(view)),
      measureLayout: (view, _parent, _fail, answer) => answer(...boxOf(view)),
      getBoundingClientRect: boxOf,
      setNativeProps: nothing,
    }
    this.dom = { ...measuring, linkRootNode: () => ({}), isConnected: () => true }
    this.fabric = {
      ...measuring,
      createNode: (tag, type, _root, props, handle) => {
        // The key is how Reanimated tells a native object.
        const view = {
          tag,
          type,
          props: props ?? {},
          handle,
          children: [],
          REANIMATED_MAGIC_KEY: 1,
        }
        const [x, y, width, height] = boxOf(view)
        const layout = { x, y, width, height }
        if (view.props.onLayout) app.soon(() => this.send(view, 'topLayout', { layout }))
        if (type === 'RNCSafeAreaProvider') {
          app.soon(() => this.send(view, 'topInsetsChange', { insets: INSETS, frame: layout }))
        }
        return view
      },
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildren: view => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (view, child) => view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, set) => (this.roots = set),
      registerEventHandler: handler => (this.handler = handler),
      unstable_getCurrentEventPriority: nothing,
      dispatchCommand: nothing,
      sendAccessibilityEvent: nothing,
      setIsJSResponder: nothing,
    }
  }

  /** Those that the keeper can reach: an open sheet covers the rest. */
  views() {
    const all = this.roots.flatMap(shown)
    const sheet = all.findLast(({ type }) => /ModalHostView/.test(type))
    return sheet ? shown(sheet) : all
  }

  send(view, event, payload = {}) {
    // Reanimated takes only objects of the app's own realm.
    const own = this.app.global.JSON.parse(JSON.stringify({ target: view.tag, ...payload }))
    this.handler(view.handle, event, own)
  }

  tap(view) {
    const touch = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: Date.now() }
    this.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] })
    this.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] })
  }
}
