# shellcheck shell=bash
export SWIFT_CHROOT_DIRECTORY=/var/cache/pimdai/swift-chroot
