import { type ReactNode, type Ref, useRef, useState } from "react";
import {
  type LayoutRectangle,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";

import { mergeClasses } from "@/lib/class-names";
import { useLayout } from "@/lib/theme/use-layout";

import { IconButton } from "./button";
import { Dialog } from "./dialog";
import { Icon, type IconName } from "./icon";
import { Overlay, OverlayTitle } from "./overlay";
import { Text } from "./text";

/** Something the user can do, shown as a button, a tile or a menu item. */
export type Action = {
  label: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
  isDestructive?: boolean;
  isSelected?: boolean;
};

export type MenuTriggerProps = { ref: Ref<View>; onPress: () => void };

const POPOVER_MIN_WIDTH = 250;
const POPOVER_GAP = 6;

function MenuItem({
  label,
  icon,
  onPress,
  disabled,
  isDestructive,
  isSelected,
}: Action): ReactNode {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        "min-h-12 flex-row items-center gap-3 rounded-xl px-3 hover:bg-tint active:bg-tint tablet:min-h-11 web:-outline-offset-2",
        disabled && "opacity-40",
      )}
    >
      {icon && (
        <Icon
          name={icon}
          className={isDestructive ? "text-danger" : "text-on-tint"}
        />
      )}
      <Text
        className={mergeClasses(
          "flex-1",
          isDestructive && "text-danger",
          isSelected && "font-semibold",
        )}
      >
        {label}
      </Text>
      {isSelected && <Icon name="check" className="text-primary" />}
    </Pressable>
  );
}

type PopoverProps = {
  title: string;
  anchor: LayoutRectangle;
  onClose: () => void;
  children: ReactNode;
};

function Popover({
  title,
  anchor,
  onClose,
  children,
}: PopoverProps): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const width = Math.max(anchor.width, POPOVER_MIN_WIDTH);
  const opensUpward = anchor.y > windowHeight / 2;
  const offset =
    POPOVER_GAP +
    (opensUpward ? windowHeight - anchor.y : anchor.y + anchor.height);

  return (
    <Overlay
      onClose={onClose}
      containerStyle={{
        width,
        marginLeft: Math.max(POPOVER_GAP, anchor.x + anchor.width - width),
        ...(opensUpward
          ? { justifyContent: "flex-end", marginBottom: offset }
          : { marginTop: offset }),
      }}
    >
      <OverlayTitle className="absolute size-px opacity-0">
        {title}
      </OverlayTitle>
      <ScrollView
        className="rounded-2xl border border-line bg-card shadow-black/15 shadow-lg"
        contentContainerClassName="p-1.5"
        style={{ maxHeight: windowHeight - offset - POPOVER_GAP }}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

type MenuProps = {
  label: string;
  /** Falsy entries are skipped. Without any action, nothing is rendered. */
  actions: (Action | false | undefined)[];
  /** Defaults to an ellipsis button. */
  renderTrigger?: (props: MenuTriggerProps) => ReactNode;
  onOpen?: () => void;
  onClose?: () => void;
};

/** A sheet on a phone, and a popover beside its trigger elsewhere. */
export function Menu({
  label,
  actions,
  renderTrigger,
  onOpen,
  onClose,
}: MenuProps): ReactNode {
  const isPhone = useLayout() === "phone";
  const triggerRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  const visibleActions = actions.filter(action => !!action);
  if (visibleActions.length === 0) return null;

  function closeMenu(): void {
    setIsOpen(false);
    onClose?.();
  }
  const triggerProps: MenuTriggerProps = {
    ref: triggerRef,
    onPress() {
      setAnchor(undefined);
      setIsOpen(true);
      onOpen?.();
      triggerRef.current?.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height }),
      );
    },
  };
  const items = (
    <View role="menu" aria-label={label} className="-mx-3 tablet:mx-0">
      {visibleActions.map(action => (
        <MenuItem
          key={action.label}
          {...action}
          onPress={() => {
            closeMenu();
            action.onPress();
          }}
        />
      ))}
    </View>
  );

  return (
    <>
      {renderTrigger?.(triggerProps) ?? (
        <IconButton icon="ellipsis" label={label} {...triggerProps} />
      )}
      {isOpen && isPhone && (
        <Dialog title={label} onClose={closeMenu}>
          {items}
        </Dialog>
      )}
      {isOpen && !isPhone && anchor && (
        <Popover title={label} anchor={anchor} onClose={closeMenu}>
          {items}
        </Popover>
      )}
    </>
  );
}
