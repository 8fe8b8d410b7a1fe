find_package(GTest REQUIRED)
include(GoogleTest)

file(GLOB SUPPORT_SOURCES CONFIGURE_DEPENDS support/*.cpp)
add_library(test_support STATIC ${SUPPORT_SOURCES})
target_include_directories(test_support PUBLIC .)
target_link_libraries(test_support PUBLIC undertone_engine)

# Each directory of *Test.cpp files becomes the executable <directory>_test.
file(GLOB TEST_FILES CONFIGURE_DEPENDS RELATIVE ${CMAKE_CURRENT_SOURCE_DIR} */*Test.cpp)
list(TRANSFORM TEST_FILES REPLACE "/.*" "" OUTPUT_VARIABLE TEST_DIRECTORIES)
list(REMOVE_DUPLICATES TEST_DIRECTORIES)
foreach(TEST_DIRECTORY ${TEST_DIRECTORIES})
  file(GLOB TEST_SOURCES CONFIGURE_DEPENDS ${TEST_DIRECTORY}/*.cpp)
  add_executable(${TEST_DIRECTORY}_test ${TEST_SOURCES})
  target_link_libraries(${TEST_DIRECTORY}_test PRIVATE test_support GTest::gmock_main)
  gtest_discover_tests(${TEST_DIRECTORY}_test DISCOVERY_MODE PRE_TEST DISCOVERY_TIMEOUT 60)
endforeach()
